package service

import (
	"context"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"daylift/server/internal/domain"
	"daylift/server/internal/importer"
)

// passengerBatchSize keeps an insert below PostgreSQL's limit of 65,535 parameters.
const passengerBatchSize = 1000

// upsertImportedColumns leaves the photo and the credentials, which change without the organisation's lock.
var upsertImportedColumns = clause.OnConflict{
	Columns: []clause.Column{{Name: "org_id"}, {Name: "id"}},
	DoUpdates: clause.AssignmentColumns([]string{
		"name", "reference", "home_address", "home_coordinates", "assistance", "notes", "attendance_days", "contacts",
	}),
}

// ImportPassengers stores the valid rows of a CSV or XLSX file in one transaction, or
// only reports what it would do when isDryRun is true. It creates no account and sends no mail.
func (s *Service) ImportPassengers(ctx context.Context, caller domain.Principal, content []byte, isDryRun bool) (report importer.Report, err error) {
	file, err := importer.ParsePassengers(content)
	if err != nil {
		return report, err
	}
	if isDryRun {
		return planPassengerImport(s.db(ctx), caller, file)
	}
	err = s.changePlan(ctx, caller.OrgID, func(tx *gorm.DB) error {
		if report, err = planPassengerImport(tx, caller, file); err != nil {
			return err
		}
		passengers := report.ListPassengersToStore()
		if len(passengers) == 0 {
			return nil
		}
		if err := tx.Clauses(upsertImportedColumns).CreateInBatches(passengers, passengerBatchSize).Error; err != nil {
			return err
		}
		if err := saveAddresses(tx, caller.OrgID, listHomes(passengers...)); err != nil || !report.ChangesColumn(importer.ColumnDays) {
			return err
		}
		return s.syncScheduledTrips(tx, caller.OrgID)
	})
	return report, err
}

func planPassengerImport(db *gorm.DB, caller domain.Principal, file importer.PassengerFile) (importer.Report, error) {
	passengers, err := listActivePassengers(db, caller.OrgID)
	if err != nil {
		return importer.Report{}, err
	}
	return file.PlanImport(caller.OrgID, passengers)
}
