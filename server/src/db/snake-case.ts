import {
  CamelCasePlugin,
  type IdentifierNode,
  type PluginTransformQueryArgs,
  type RootOperationNode,
} from 'kysely';

/**
 * Kysely's plugin copies a query's whole tree to rename its columns. Ours
 * renames the results only, and each dialect's compiler renames as it writes.
 */
class NamesPlugin extends CamelCasePlugin {
  override transformQuery({
    node,
  }: PluginTransformQueryArgs): RootOperationNode {
    return node;
  }

  inCode(column: string): string {
    return this.camelCase(column);
  }

  inSql(node: IdentifierNode): IdentifierNode {
    return { ...node, name: this.snakeCase(node.name) };
  }
}

export const names = new NamesPlugin({ maintainNestedObjectKeys: true });
