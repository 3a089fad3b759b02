import { sql, type Kysely } from 'kysely';
import { randomUUID } from 'node:crypto';

// Written in the SQL that SQLite and PostgreSQL share.
const STATEMENTS = `
  create table users (
    id text primary key,
    email text not null unique,
    "displayName" text not null,
    role text not null,
    "associateCode" text unique,
    active integer not null,
    "passwordHash" text not null,
    "createdAt" text not null
  );
  create table sessions (
    "tokenHash" text primary key,
    id text not null unique,
    "userId" text not null references users (id),
    "lastUsedAt" text not null
  );
  create index "sessionsByUser" on sessions ("userId");
  create index "sessionsByUse" on sessions ("lastUsedAt");
  create table "signInFailures" (email text not null, address text not null, "failedAt" text not null);
  create index "failuresByEmail" on "signInFailures" (email);
  create index "failuresByAddress" on "signInFailures" (address);

  create table "ventureList" (version text not null);
  create table ventures (
    id text primary key,
    name text not null,
    "locationText" text not null,
    latitude double precision not null,
    longitude double precision not null,
    description text not null,
    "coverMediaId" text,
    "layoutMediaId" text,
    "isPublic" integer not null,
    "createdBy" text not null references users (id),
    "updatedAt" text not null,
    "totalPlots" integer not null,
    "availablePlots" integer not null,
    "blockedPlots" integer not null,
    "soldPlots" integer not null,
    "sectorCount" integer not null,
    version text not null
  );
  create table sectors (
    id text primary key,
    "ventureId" text not null references ventures (id),
    name text not null,
    "sortOrder" integer not null,
    "updatedAt" text not null
  );
  create index "sectorsByVenture" on sectors ("ventureId");
  create table plots (
    id text primary key,
    "ventureId" text not null references ventures (id),
    "sectorId" text not null references sectors (id),
    "plotNumber" text not null,
    "numberKey" text not null,
    facing text not null,
    "areaSqYd" double precision not null,
    price double precision,
    status text not null check (status in ('available', 'blocked', 'sold')),
    "hotspotX" double precision,
    "hotspotY" double precision,
    notes text,
    "updatedAt" text not null,
    "updatedBy" text not null references users (id),
    unique ("ventureId", "numberKey")
  );
  create index "plotsBySector" on plots ("sectorId");

  create table media (
    id text primary key,
    "ventureId" text references ventures (id),
    kind text not null,
    title text not null,
    "storageKey" text,
    "videoId" text,
    "mimeType" text,
    "sizeBytes" integer,
    "createdAt" text not null
  );
  create index "mediaByVenture" on media ("ventureId");
  create table "companyPages" (
    key text primary key,
    body text not null,
    html text not null,
    phone text,
    email text,
    latitude double precision,
    longitude double precision,
    "updatedAt" text not null
  );
  create table "shareEvents" (
    id text not null,
    "userId" text not null references users (id),
    "ventureId" text not null,
    "associateCode" text,
    channel text not null,
    "createdAt" text not null,
    primary key ("userId", id)
  );
  create index "sharesByTime" on "shareEvents" ("createdAt")`;

export async function up(db: Kysely<unknown>): Promise<void> {
  for (const statement of STATEMENTS.split(';')) await sql.raw(statement).execute(db);
  await sql`insert into "ventureList" values (${randomUUID()})`.execute(db);
  for (const key of ['about', 'contact']) {
    await sql`insert into "companyPages" (key, body, html, "updatedAt")
      values (${key}, '', '', '1970-01-01T00:00:00.000Z')`.execute(db);
  }
}
