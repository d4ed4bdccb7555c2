-- +goose Up
-- An address is keyed by its street and house number, both folded. A search ranks the
-- streets, which are about twenty times fewer, and then reads house numbers by index.
CREATE TABLE streets (
    org_id uuid NOT NULL REFERENCES organisations ON DELETE CASCADE,
    street text COLLATE "C" NOT NULL,
    PRIMARY KEY (org_id, street)
);

CREATE TABLE addresses (
    org_id       uuid NOT NULL REFERENCES organisations ON DELETE CASCADE,
    street       text COLLATE "C" NOT NULL,
    house_number text COLLATE "C" NOT NULL,
    address      text NOT NULL,
    lat          double precision NOT NULL,
    lng          double precision NOT NULL,
    PRIMARY KEY (org_id, street, house_number)
);
