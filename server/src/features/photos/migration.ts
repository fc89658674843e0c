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

export const photoUsageMigration: Migration = () => [
  `create table photo_usage (
     shop_id text not null primary key,
     bytes bigint not null)`,
  `insert into photo_usage (shop_id, bytes)
   select shop_id, sum(length(bytes)) from photo_files group by shop_id`,
];
