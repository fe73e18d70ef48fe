-- Beside each line of search_text and each amount, the days on which it occurs: bit 0 is the 1st.
-- Null stands for every day.
alter table search_digests add text_days int[], add amount_days int[];
-- Decompressing took most of a search's time.
alter table search_digests alter search_text set storage external, alter amounts set storage external,
  alter text_days set storage external, alter amount_days set storage external;

create index on transactions (account_id, occurred_at) where conversion is not null;

-- What the forecast last learned from a long history. Any row may be deleted: it is learned again.
create table habits (
  id uuid primary key references customers on delete cascade,
  basis text not null,
  learned json not null
);
