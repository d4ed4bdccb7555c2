package domain_test

import (
	"encoding/json"
	"os"
	"testing"

	"github.com/stretchr/testify/require"

	"daylift/server/internal/domain"
)

type transitionCase struct {
	domain.TransitionContext
	Name          string
	Before        domain.PassengerTripStatus
	Event         domain.VerificationEvent
	Expected      domain.PassengerTripStatus
	ExpectedError domain.ErrorCode
}

func TestApplyEventFollowsTheSharedCases(t *testing.T) {
	content, err := os.ReadFile("testdata/status-transitions.json")
	require.NoError(t, err)
	var cases []transitionCase
	require.NoError(t, json.Unmarshal(content, &cases))
	require.NotEmpty(t, cases)

	for _, testCase := range cases {
		t.Run(testCase.Name, func(t *testing.T) {
			actual, refusal := domain.ApplyEvent(testCase.Before, testCase.Event, testCase.TransitionContext)

			if testCase.ExpectedError != "" {
				require.NotNil(t, refusal)
				require.Equal(t, testCase.ExpectedError, refusal.Code)
				return
			}
			require.Nil(t, refusal)
			require.Equal(t, testCase.Expected, actual)
		})
	}
}
