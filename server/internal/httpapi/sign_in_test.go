package httpapi_test

import (
	"errors"
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"daylift/server/internal/apitest"
	"daylift/server/internal/application"
	"daylift/server/internal/openapi"
)

const signInEmail = "ana@example.com"

var newOrganisationBody = apitest.JSON{"name": "Elm House", "timezone": "Europe/Madrid", "displayName": "Ana Gil"}

func verifyCode(server *apitest.Server, code string) apitest.Response {
	return server.NewClient("").Post("/auth/verify", apitest.JSON{"email": signInEmail, "code": code})
}

func inviteSignInEmail(coordinator apitest.Account) openapi.User {
	return apitest.Decode[openapi.User](coordinator.Post("/users", apitest.JSON{"email": "Ana@Example.com", "displayName": "Ana Gil", "role": "driver"}))
}

func startServerWithInvitedUser(t *testing.T) *apitest.Server {
	server := apitest.StartServer(t)
	inviteSignInEmail(server.CreateOrganisation())
	return server
}

func TestSignInIgnoresCaseAndSpacesOfEmail(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	invited := inviteSignInEmail(server.CreateOrganisation())

	account := server.SignIn(signInEmail, apitest.JSON{"email": "ANA@example.com "})

	assert.Equal(t, invited.ID, account.User.ID)
}

func TestCodeRequestRefusesAnythingButOneAddress(t *testing.T) {
	t.Parallel()
	client := apitest.StartServer(t).NewClient("")

	for _, email := range []string{"", "ana", "Ana <ana@example.com>", "a@example.com, b@example.com", "a@example.com\r\nBcc: b@example.com"} {
		client.Post("/auth/request", apitest.JSON{"email": email}).RequireError(http.StatusUnprocessableEntity, "invalid_email")
	}
}

func TestCodeMailUsesRequestedLanguage(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)

	server.NewClient("").Post("/auth/request", apitest.JSON{"email": signInEmail, "language": "es"}).RequireSuccess()

	assert.Equal(t, "Su código de acceso", server.Mailbox.ListMails(signInEmail)[0].Heading)
}

func TestCodeIsUsedOnceAmongConcurrentRequests(t *testing.T) {
	t.Parallel()
	server := startServerWithInvitedUser(t)
	code := server.RequestCode(signInEmail)

	statuses := collectStatuses(4, func(int) apitest.Response { return verifyCode(server, code) })

	assert.Equal(t, []int{200, 401, 401, 401}, statuses)
}

func TestCodeExpiresAfterTenMinutes(t *testing.T) {
	t.Parallel()
	server := startServerWithInvitedUser(t)
	code := server.RequestCode(signInEmail)

	server.Clock.Advance(10 * time.Minute)

	verifyCode(server, code).RequireError(http.StatusUnauthorized, "invalid_code")
}

func TestCodeOfAnotherAddressIsRefused(t *testing.T) {
	t.Parallel()
	server := startServerWithInvitedUser(t)

	verifyCode(server, server.RequestCode("ben@example.com")).RequireError(http.StatusUnauthorized, "invalid_code")
}

func TestStoredCodeIsUselessWithoutSecret(t *testing.T) {
	t.Parallel()
	server := startServerWithInvitedUser(t)
	code := server.RequestCode(signInEmail)

	server.Options.Config.JWTSecret = "another test secret of at least 32 bytes"

	verifyCode(server.StartInstance(), code).RequireError(http.StatusUnauthorized, "invalid_code")
}

func TestUnknownAddressCreatesOrganisationWithSameCode(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	code := server.RequestCode(signInEmail)
	verifyCode(server, code).RequireError(http.StatusConflict, "organisation_required")

	response := server.NewClient("").Post("/auth/verify", apitest.JSON{"email": signInEmail, "code": code, "newOrganisation": newOrganisationBody})

	assert.Equal(t, openapi.RoleCoordinator, apitest.Decode[openapi.Session](response).Role)
}

func TestAddressInSeveralOrganisationsChoosesWithSameCode(t *testing.T) {
	t.Parallel()
	server := startServerWithInvitedUser(t)
	expected := inviteSignInEmail(server.CreateOrganisation())
	code := server.RequestCode(signInEmail)
	refusal := verifyCode(server, code).RequireError(http.StatusConflict, "organisation_selection_required")
	require.Len(t, *refusal.Organisations, 2)

	response := server.NewClient("").Post("/auth/verify", apitest.JSON{"email": signInEmail, "code": code, "orgId": expected.OrgID})

	client := server.NewClient(apitest.Decode[openapi.Session](response).Token)
	assert.Equal(t, expected.ID, apitest.Decode[openapi.CurrentUser](client.Get("/users/me")).ID)
}

func TestSignInRefusesOrganisationOfSomeoneElse(t *testing.T) {
	t.Parallel()
	server := startServerWithInvitedUser(t)
	body := apitest.JSON{"email": signInEmail, "code": server.RequestCode(signInEmail), "orgId": server.CreateOrganisation().User.OrgID}

	server.NewClient("").Post("/auth/verify", body).RequireError(http.StatusConflict, "organisation_selection_required")
}

func TestDisabledSignUpRefusesNewOrganisation(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t, func(options *application.Options) { options.Config.SignUpEnabled = false })
	body := apitest.JSON{"email": signInEmail, "code": server.RequestCode(signInEmail), "newOrganisation": newOrganisationBody}

	server.NewClient("").Post("/auth/verify", body).RequireError(http.StatusForbidden, "sign_up_disabled")
}

func TestDisabledSignUpAdmitsInvitedAddress(t *testing.T) {
	t.Parallel()
	server := startServerWithInvitedUser(t)
	server.Options.Config.SignUpEnabled = false

	assert.Equal(t, openapi.RoleDriver, server.StartInstance().SignIn(signInEmail, nil).User.Role)
}

func TestMailFailureIsReportedAndKeepsEarlierCode(t *testing.T) {
	t.Parallel()
	server := startServerWithInvitedUser(t)
	code := server.RequestCode(signInEmail)
	server.Mailbox.SetSendError(errors.New("connection refused"))

	requestCode(server).RequireError(http.StatusServiceUnavailable, "service_unavailable")

	verifyCode(server, code).RequireSuccess()
}
