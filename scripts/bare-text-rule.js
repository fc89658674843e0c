// An ESLint rule: text for users must go through the catalogue. Lingui's own
// rule does not know literals marked `/* i18n */`, which schemas' messages are.

/** It opens with a capitalised word, or holds one after a value. */
const PROSE = /(^|_ )\p{Lu}\p{Ll}+(?![\p{L}\p{N}/])/u;
/** Names, and words that only programs read. */
const SAME_IN_EACH_LANGUAGE =
  /^(Consign Till|English|Français|Gmail|Outlook|Bearer|Enter|Tab|Menlo|Apple|Headless|Adobe|Exif\W*|Refusal|Unreachable|Home|Till|Stock|More|Tabs|Pop-up|Léa|Manon)( _)?$/;
const SHOWN =
  /^(\w*[lL]abel|(sub)?title|caption|footer|detail|message|placeholder|heading)$/;
const NOT_SHOWN = /^(i18n\.t|console\.\w+|.*log\.\w+|Error|LetterRefused)$/;
const PASSES_THROUGH =
  /^(JSXExpressionContainer|(Conditional|Logical)Expression)$/;

function placeOf(node) {
  let place = node.parent;
  while (PASSES_THROUGH.test(place.type)) place = place.parent;
  return place;
}

export const bareText = {
  meta: { messages: { bare: 'Pass this through i18n.t: “{{text}}”' } },
  create(context) {
    const source = context.sourceCode;
    const { program, esTreeNodeToTSNodeMap } = source.parserServices;
    const report = (node, text) =>
      context.report({ node, messageId: 'bare', data: { text: text.trim() } });

    const isExempt = node =>
      source.getCommentsBefore(node).some(note => note.value === ' i18n ') ||
      source.getAncestors(node).some((above, depth, all) => {
        const child = all[depth + 1] ?? node;
        if (above.callee)
          return (
            NOT_SHOWN.test(source.getText(above.callee)) &&
            !(
              above.callee.object?.name === 'i18n' &&
              child !== above.arguments[0]
            )
          );
        return (
          /^(Import|TSLiteral|TaggedTemplate|Binary)/.test(above.type) ||
          (above.type === 'SwitchCase' && child === above.test) ||
          (above.type === 'Property' && above.key.name === 'summary')
        );
      });

    /** A screen's name, say, where only some words are allowed. */
    function isName(node) {
      const checker = program.getTypeChecker();
      const type = checker.getContextualType(esTreeNodeToTSNodeMap.get(node));
      return type && !checker.isTypeAssignableTo(checker.getStringType(), type);
    }

    function check(node, text) {
      const place = placeOf(node);
      const shown =
        /^JSX(Element|Fragment)$/.test(place.type) ||
        SHOWN.test((place.key ?? place.name)?.name ?? '');
      const worded =
        (PROSE.test(text) && (shown || !SAME_IN_EACH_LANGUAGE.test(text))) ||
        (shown && /\p{L}{3} \p{L}|_ \p{L}{3}/u.test(text));
      if (worded && !isExempt(node) && !isName(node)) report(node, text);
    }

    return {
      Literal: node =>
        typeof node.value === 'string' && check(node, node.value),
      TemplateLiteral: node =>
        check(node, node.quasis.map(part => part.value.cooked).join('_')),
      JSXText: node => /\p{L}{2}/u.test(node.value) && report(node, node.value),
    };
  },
};
