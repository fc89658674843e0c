import type { Migration } from '../../db/migration';

export const photosMigration: Migration = () => [
  `create table photos (
     shop_id text not null,
     id text not null,
     descriptor text not null,
     created_at text not null,
     version bigint not null,
     primary key (shop_id, id))`,
  'create index photos_version on photos (shop_id, version)',
  `create table photo_files (
     shop_id text not null,
     id text not null,
     size text not null,
     type text not null,
     bytes bytea not null,
     primary key (shop_id, id, size))`,
];
