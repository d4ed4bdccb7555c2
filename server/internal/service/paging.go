package service

import (
	"cmp"
	"encoding/base64"
	"encoding/json"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"daylift/server/internal/domain"
)

const defaultPageSize = 50

// pageKey is the sort key of the last row of a page. Unlike an offset, it costs the same on every page.
type pageKey struct {
	At time.Time `json:"at"`
	ID uuid.UUID `json:"id"`
}

// findPage runs the ordered query for one page. getKey returns a row's sort key, and
// filterAfterKey restricts query to the rows that sort after a key.
func findPage[T any](
	query *gorm.DB,
	request domain.PageRequest,
	getKey func(row T) pageKey,
	filterAfterKey func(query *gorm.DB, key pageKey) *gorm.DB,
) (domain.Page[T], error) {
	var page domain.Page[T]
	if request.Cursor != "" {
		key, err := decodeCursor(request.Cursor)
		if err != nil {
			return page, err
		}
		query = filterAfterKey(query, key)
	}
	limit := cmp.Or(request.Limit, defaultPageSize)
	// One more row than the limit tells whether another page follows.
	if err := query.Limit(limit + 1).Find(&page.Items).Error; err != nil || len(page.Items) <= limit {
		return page, err
	}
	page.Items = page.Items[:limit]
	content, err := json.Marshal(getKey(page.Items[limit-1]))
	page.NextCursor = base64.RawURLEncoding.EncodeToString(content)
	return page, err
}

func decodeCursor(cursor string) (pageKey, error) {
	var key pageKey
	content, err := base64.RawURLEncoding.DecodeString(cursor)
	if err != nil || json.Unmarshal(content, &key) != nil || key.At.Year() < 1 {
		return key, domain.Errorf(domain.CodeInvalidRequest, "cursor is not a nextCursor of this list").WithField("cursor")
	}
	return key, nil
}
