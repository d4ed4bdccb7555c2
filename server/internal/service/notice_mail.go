package service

import (
	"errors"
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"daylift/server/internal/domain"
	"daylift/server/internal/i18n"
)

// loadNoticeMail words a notice for its reader. It returns errMailObsolete when the link or a toggle has changed since it was queued.
func (s *Service) loadNoticeMail(db *gorm.DB, reader domain.User, noticeID uuid.UUID) (*domain.Mail, error) {
	var notice domain.Notice
	err := selectVisibleNotices(db, reader.OrgID, reader.ID).Take(&notice, "notices.id = ?", noticeID).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return nil, errMailObsolete
	}
	if err != nil {
		return nil, err
	}
	isEnabled := reader.Role == domain.RoleFamily && reader.EmailEnabled && !slices.Contains(reader.DisabledNoticeKinds, notice.Kind)
	if !isEnabled || notice.IsObsolete(s.now()) {
		return nil, errMailObsolete
	}
	organisation, err := findOrganisation(db, reader.OrgID)
	if err != nil {
		return nil, err
	}
	location, err := domain.LoadLocation(organisation.Timezone)
	if err != nil {
		return nil, err
	}
	return composeNoticeMail(notice, reader.Language, organisation, location), nil
}

func composeNoticeMail(notice domain.Notice, language string, organisation domain.Organisation, location *time.Location) *domain.Mail {
	values := i18n.Values{
		"Name":         notice.PassengerName,
		"Centre":       organisation.Name,
		"Phone":        organisation.Phone,
		"TripDate":     i18n.FormatDayAndMonth(language, notice.TripDate.Time()),
		"Date":         i18n.FormatDayAndMonth(language, notice.At.In(location)),
		"Time":         i18n.FormatClockTime(language, notice.At.In(location)),
		"Location":     notice.DropoffLocation,
		"ReceivedBy":   notice.ReceivedBy,
		"DelayMinutes": notice.DelayMinutes,
	}
	translate := func(messageID string) string { return i18n.Translate(language, "notice."+messageID, values) }

	messageID := getNoticeMessageID(notice)
	paragraphs := []string{translate(messageID + ".body")}
	if notice.ReceivedBy != nil {
		paragraphs = append(paragraphs, translate("receivedBy"))
	}
	paragraphs = append(paragraphs, translate("time"))
	if organisation.Phone != "" {
		paragraphs = append(paragraphs, translate("callCentre"))
	}
	title := translate(messageID + ".title")
	return &domain.Mail{Language: language, Subject: title, Heading: title, Paragraphs: paragraphs, Footer: translate("footer")}
}

func getNoticeMessageID(notice domain.Notice) string {
	switch {
	case notice.DropoffPlace != nil && *notice.DropoffPlace != domain.DropoffOther:
		return "droppedOff." + string(*notice.DropoffPlace)
	case notice.Kind == domain.NoticeDroppedOff:
		// go-i18n reserves the key "other" for plurals.
		return "droppedOff.elsewhere"
	case notice.Kind == domain.NoticeNobodyHome || notice.Kind == domain.NoticeRunningLate:
		return string(notice.Kind)
	default:
		return string(notice.Kind) + "." + string(notice.TripType)
	}
}
