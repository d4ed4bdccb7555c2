package service

import (
	"context"
	"strings"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"daylift/server/internal/address"
	"daylift/server/internal/domain"
)

const (
	maxAddressResults = 10
	// maxCandidateStreets is how many of the best streets are searched for the house number.
	maxCandidateStreets = 200
)

// SearchAddresses returns the organisation's addresses that fit query best.
func (s *Service) SearchAddresses(ctx context.Context, caller domain.Principal, query string) ([]domain.Place, error) {
	foldedQuery := domain.FoldText(query)
	if foldedQuery == "" {
		return nil, nil
	}
	// One value is read several times faster than one row for each street.
	var streetLines string
	err := scopeToOrganisation(s.db(ctx), caller.OrgID).Table("streets").
		Select(`coalesce(string_agg(street, E'\n'), '')`).Find(&streetLines).Error
	if err != nil {
		return nil, err
	}
	streets := strings.Split(streetLines, "\n")

	key := address.ParseKey(query)
	places, err := findAddresses(s.db(ctx), caller.OrgID, streets, key)
	if err != nil || len(places) > 0 || key.HouseNumber == "" {
		return places, err
	}
	// The number may belong to the street's name, as in "Route 9", or begin a postcode.
	return findAddresses(s.db(ctx), caller.OrgID, streets, address.Key{Street: foldedQuery})
}

// findAddresses returns addresses on the streets that fit key.Street, whose number starts with key.HouseNumber.
func findAddresses(db *gorm.DB, orgID uuid.UUID, streets []string, key address.Key) (places []domain.Place, err error) {
	// The range is the prefix search: "~" sorts after every digit and letter. house_rank
	// interleaves equally good streets, so that one long street does not fill the list.
	err = db.Raw(`
		SELECT house.address, house.lat, house.lng
		FROM json_to_recordset(@matches ::json) AS matches (street text, cost integer),
		LATERAL (
			SELECT address, lat, lng, house_number, row_number() OVER (ORDER BY house_number) AS house_rank
			FROM addresses
			WHERE org_id = @orgID AND street = matches.street AND house_number >= @number AND house_number < @number || '~'
			ORDER BY house_number LIMIT @limit
		) AS house
		ORDER BY matches.cost, house.house_number <> @number, house.house_rank, matches.street
		LIMIT @limit`,
		map[string]any{
			"matches": domain.List[address.StreetMatch](address.RankStreets(key.Street, streets, maxCandidateStreets)),
			"orgID":   orgID,
			"number":  key.HouseNumber,
			"limit":   maxAddressResults,
		}).Find(&places).Error
	return places, err
}
