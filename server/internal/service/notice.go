package service

import (
	"context"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"daylift/server/internal/domain"
)

const (
	noticeRetention = 90 * 24 * time.Hour
	// outboxRetention is how long an undeliverable mail is retried.
	outboxRetention = 3 * 24 * time.Hour
)

// NoticePage is one page of a family member's notices, latest first.
type NoticePage struct {
	domain.Page[domain.Notice]
	// UnreadCount covers every page.
	UnreadCount int64
}

// ListNotices returns one page of the caller's notices.
func (s *Service) ListNotices(ctx context.Context, caller domain.Principal, request domain.PageRequest) (NoticePage, error) {
	page, err := findPage(
		selectVisibleNotices(s.db(ctx), caller.OrgID, caller.UserID).Order("notices.at DESC, notices.id DESC"),
		request,
		func(notice domain.Notice) pageKey { return pageKey{At: notice.At, ID: notice.ID} },
		func(query *gorm.DB, key pageKey) *gorm.DB {
			return query.Where("(notices.at, notices.id) < (?, ?)", key.At, key.ID)
		})
	if err != nil {
		return NoticePage{}, err
	}
	var unreadCount int64
	err = scopeToVisibleNotices(s.db(ctx), caller.OrgID, caller.UserID).Where("read_at IS NULL").Count(&unreadCount).Error
	return NoticePage{Page: page, UnreadCount: unreadCount}, err
}

// MarkNoticesRead ignores an id that is not one of the caller's notices. With includeEarlier it also marks
// those created before, which a client has not paged to. A notice that arrived since stays unread.
func (s *Service) MarkNoticesRead(ctx context.Context, caller domain.Principal, noticeIDs []uuid.UUID, includeEarlier bool) error {
	db, selection := s.db(ctx), matchAnyID("id", noticeIDs)
	if includeEarlier {
		latestCreatedAt := scopeToVisibleNotices(db, caller.OrgID, caller.UserID).Select("max(created_at)").Where(selection)
		selection = gorm.Expr("created_at <= (?)", latestCreatedAt)
	}
	return scopeToVisibleNotices(db, caller.OrgID, caller.UserID).Where(selection).Where("read_at IS NULL").Update("read_at", s.now()).Error
}

// DeleteExpiredNotices removes the notices and the undelivered mail that are past their retention.
func (s *Service) DeleteExpiredNotices(ctx context.Context) error {
	abandoned := s.db(ctx).Delete(&domain.OutboxEntry{}, "created_at < ?", s.now().Add(-outboxRetention))
	if abandoned.Error != nil {
		return abandoned.Error
	}
	if abandoned.RowsAffected > 0 {
		s.deps.Log.Error("undeliverable mail discarded", "mailCount", abandoned.RowsAffected)
	}
	return s.db(ctx).Delete(&domain.Notice{}, "created_at < ?", s.now().Add(-noticeRetention)).Error
}

// scopeToVisibleNotices hides the notices about a passenger who is no longer linked to the reader.
func scopeToVisibleNotices(db *gorm.DB, orgID, userID uuid.UUID) *gorm.DB {
	return scopeToOrganisation(db, orgID).Model(&domain.Notice{}).
		Where("notices.user_id = ? AND notices.passenger_id IN (?)", userID, selectLinkedPassengerIDs(db, orgID, userID))
}

// selectVisibleNotices also loads PassengerName.
func selectVisibleNotices(db *gorm.DB, orgID, userID uuid.UUID) *gorm.DB {
	return scopeToVisibleNotices(db, orgID, userID).
		Select("notices.*, passengers.name AS passenger_name").
		Joins("JOIN passengers ON passengers.org_id = notices.org_id AND passengers.id = notices.passenger_id")
}

func selectLinkedPassengerIDs(db *gorm.DB, orgID, userID uuid.UUID) *gorm.DB {
	return scopeToOrganisation(db, orgID).Model(&domain.FamilyLink{}).Select("passenger_id").Where("family_links.user_id = ?", userID)
}
