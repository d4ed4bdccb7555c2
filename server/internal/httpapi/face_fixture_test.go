package httpapi_test

import (
	"context"
	"encoding/json"
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"daylift/server/internal/apitest"
	"daylift/server/internal/application"
	"daylift/server/internal/domain"
	"daylift/server/internal/openapi"
	"daylift/server/internal/service"
)

// These faces score 0.99, 0.80, 0.79, 0.60 and 0 against referenceFace.
var (
	referenceFace     = buildFaceImage(1, 200, 0)
	barelyPassingFace = buildFaceImage(1, 200, 0.489)
	barelyFailingFace = buildFaceImage(1, 200, 0.491)
	otherFace         = buildFaceImage(1, 200, 0.555)
	imageWithoutFace  = buildFaceImage(0, 0)
)

// stubFaceAnalyser reads the analysis from the "image", so that a test chooses the score.
type stubFaceAnalyser struct{}

func (stubFaceAnalyser) AnalyseFrame(_ context.Context, content []byte) (analysis domain.FaceAnalysis, err error) {
	err = json.Unmarshal(content, &analysis)
	return analysis, err
}

func (s stubFaceAnalyser) AnalyseReference(ctx context.Context, content []byte) (domain.FaceAnalysis, error) {
	return s.AnalyseFrame(ctx, content)
}

func buildFaceImage(faceCount, faceWidth int, embedding ...float32) []byte {
	content, _ := json.Marshal(domain.FaceAnalysis{FaceCount: faceCount, FaceWidth: faceWidth, Embedding: embedding})
	return content
}

// faceFixture is a morning trip for today that has not started.
type faceFixture struct {
	apitest.TripFixture
}

func createFaceFixture(t *testing.T, analyser service.FaceAnalyser) faceFixture {
	server := apitest.StartServer(t, func(options *application.Options) { options.FaceAnalyser = analyser })
	return faceFixture{server.CreateScheduledTrip(openapi.RouteTypeMorning)}
}

// createEnrolledFaceFixture enrols referenceFace for Ana.
func createEnrolledFaceFixture(t *testing.T) faceFixture {
	fixture := createFaceFixture(t, stubFaceAnalyser{})
	fixture.enrolFace(fixture.Ana, referenceFace, "Rosa Ruiz").RequireSuccess()
	return fixture
}

func buildFacePath(passenger openapi.Passenger) string {
	return "/passengers/" + passenger.ID.String() + "/face"
}

func (f faceFixture) enrolFace(passenger openapi.Passenger, photo []byte, consentGivenBy string) apitest.Response {
	return f.Coordinator.UploadFile(http.MethodPut, buildFacePath(passenger), "photo", photo, map[string]string{"consentGivenBy": consentGivenBy})
}

func (f faceFixture) matchFace(passenger openapi.Passenger, clientID uuid.UUID, frame []byte) apitest.Response {
	fields := map[string]string{"passengerId": passenger.ID.String(), "clientId": clientID.String()}
	return f.Driver.UploadFile(http.MethodPost, "/faces/match", "frame", frame, fields)
}

// pickUpByFace matches frame, then sends a pickup that claims success, and returns the stored event.
func (f faceFixture) pickUpByFace(passenger openapi.Passenger, frame []byte) openapi.VerificationEvent {
	clientID := uuid.New()
	f.matchFace(passenger, clientID, frame).RequireSuccess()
	f.SendManualEvent("pickup", passenger, apitest.JSON{"method": "face", "clientId": clientID}).RequireSuccess()
	events := f.ListEvents()
	require.Len(f.Server.T, events, 1)
	return events[0]
}

func (f faceFixture) countFaceReferences() (count int64) {
	require.NoError(f.Server.T, f.Server.OpenDatabase().Model(&domain.FaceReference{}).Count(&count).Error)
	return count
}
