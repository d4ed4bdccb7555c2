package service

import (
	"cmp"
	"context"
	"slices"
	"strings"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"daylift/server/internal/address"
	"daylift/server/internal/domain"
	"daylift/server/internal/importer"
)

const addressBatchSize = 10_000

// Conflict actions of insertAddresses. A place that a coordinator saved outranks an imported one.
const (
	keepStoredAddress    = "DO NOTHING"
	replaceStoredAddress = "DO UPDATE SET address = excluded.address, lat = excluded.lat, lng = excluded.lng"
)

// AddressImportReport counts the rows of an address file by outcome.
type AddressImportReport struct {
	DuplicateCount int
	ImportedCount  int
	InvalidCount   int
}

type addressRow struct {
	address.Key
	domain.Place
}

// ImportAddresses adds the new addresses of an OpenAddresses file, once the whole file is read.
// Each batch commits by itself, so that saving a route never waits long; repeating an interrupted import completes it.
func (s *Service) ImportAddresses(ctx context.Context, caller domain.Principal, content []byte) (AddressImportReport, error) {
	places, invalidCount, err := importer.ParseAddresses(content)
	if err != nil {
		return AddressImportReport{}, err
	}
	importedCount := 0
	for batch := range slices.Chunk(places, addressBatchSize) {
		insertedCount, err := insertAddresses(s.db(ctx), caller.OrgID, batch, keepStoredAddress)
		if err != nil {
			return AddressImportReport{}, err
		}
		importedCount += insertedCount
	}
	return AddressImportReport{ImportedCount: importedCount, DuplicateCount: len(places) - importedCount, InvalidCount: invalidCount}, nil
}

// saveAddresses adds places to the organisation's address table, or moves those that it holds.
func saveAddresses(tx *gorm.DB, orgID uuid.UUID, places []domain.Place) error {
	_, err := insertAddresses(tx, orgID, places, replaceStoredAddress)
	return err
}

// insertAddresses returns the number of rows written. It skips places without a street name.
func insertAddresses(db *gorm.DB, orgID uuid.UUID, places []domain.Place, conflictAction string) (int, error) {
	var rows domain.List[addressRow]
	for _, place := range places {
		if key := address.ParseKey(place.Address); key.HasStreetName() {
			rows = append(rows, addressRow{Key: key, Place: place})
		}
	}
	if len(rows) == 0 {
		return 0, nil
	}
	// Concurrent writers lock keys in the same order, and an upsert may hold each key only once.
	slices.SortStableFunc(rows, func(left, right addressRow) int {
		return cmp.Or(strings.Compare(left.Street, right.Street), strings.Compare(left.HouseNumber, right.HouseNumber))
	})
	rows = slices.CompactFunc(rows, func(left, right addressRow) bool { return left.Key == right.Key })

	result := db.Exec(`
		WITH input AS (
			SELECT * FROM json_to_recordset(?::json) AS (street text, house_number text, address text, lat float8, lng float8)
		), new_streets AS (
			INSERT INTO streets SELECT DISTINCT ?::uuid, street FROM input ORDER BY street ON CONFLICT DO NOTHING
		)
		INSERT INTO addresses SELECT ?::uuid, * FROM input
		ON CONFLICT (org_id, street, house_number) `+conflictAction, rows, orgID, orgID)
	return int(result.RowsAffected), result.Error
}
