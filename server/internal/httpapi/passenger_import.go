package httpapi

import (
	"context"
	"strings"

	"daylift/server/internal/importer"
	"daylift/server/internal/openapi"
)

const maxPassengerFileBytes = 10 << 20

func (h *handlers) ImportPassengers(ctx context.Context, request openapi.ImportPassengersRequestObject) (openapi.ImportPassengersResponseObject, error) {
	form, err := readUpload(request.Body, "file", maxPassengerFileBytes)
	if err != nil {
		return nil, err
	}
	report, err := h.service.ImportPassengers(ctx, getCaller(ctx), form.File, valueOrZero(request.Params.DryRun))
	return openapi.ImportPassengers200JSONResponse{
		CreatedCount:    report.CountRows(importer.OutcomeCreated),
		UpdatedCount:    report.CountRows(importer.OutcomeUpdated),
		UnchangedCount:  report.CountRows(importer.OutcomeUnchanged),
		InvalidCount:    report.CountRows(importer.OutcomeInvalid),
		IgnoredHeadings: append([]string{}, report.IgnoredHeadings...),
		Rows:            convertAll(report.Rows, toAPIImportRow),
	}, err
}

func (h *handlers) GetImportTemplate(ctx context.Context, _ openapi.GetImportTemplateRequestObject) (openapi.GetImportTemplateResponseObject, error) {
	template := importer.BuildTemplate(getCaller(ctx).Language)
	return openapi.GetImportTemplate200TextCsvResponse{Body: strings.NewReader(template), ContentLength: int64(len(template))}, nil
}

func toAPIImportRow(row importer.RowResult) openapi.ImportRow {
	return openapi.ImportRow{
		RowNumber:      row.RowNumber,
		Name:           row.Name,
		Outcome:        openapi.ImportOutcome(row.Outcome),
		ChangedColumns: convertEnums[openapi.ImportColumn](row.ChangedColumns),
		Problems:       convertAll(row.Problems, toAPIImportProblem),
	}
}

func toAPIImportProblem(problem importer.Problem) openapi.ImportProblem {
	return openapi.ImportProblem{
		Code:   openapi.ImportProblemCode(problem.Code),
		Column: openapi.ImportColumn(problem.Column),
		Value:  problem.Value,
	}
}
