import { appendOnly, type Migration } from '../../db/migration';

// SQLite's `replace into` deletes a row without firing its delete trigger.
const noReplace = `create trigger register_lines_no_replace
  before insert on register_lines
  when exists (select 1 from register_lines where shop_id = new.shop_id and seq = new.seq)
    or exists (select 1 from register_lines where shop_id = new.shop_id and id = new.id)
  begin select raise(abort, 'register_lines is append-only'); end`;

export const policeRegisterMigration: Migration = engine => [
  `create table register_lines (
    shop_id text not null,
    seq integer not null,
    id text not null,
    item_id text not null,
    sku text not null,
    description text not null,
    seller text not null,
    seller_identity text not null,
    purchase_price integer,
    paid_by text,
    estimated_value integer,
    corrects_id text,
    note text not null,
    entered_at text not null,
    hash text not null,
    version bigint not null,
    primary key (shop_id, seq)
  )`,
  'create unique index register_lines_by_id on register_lines (shop_id, id)',
  'create index register_lines_by_version on register_lines (shop_id, version)',
  ...appendOnly(engine, 'register_lines'),
  ...(engine === 'sqlite' ? [noReplace] : []),
];
