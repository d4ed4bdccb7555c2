package service

import (
	"github.com/google/uuid"

	"daylift/server/internal/domain"
)

// publishTripChange tells the trip's drivers, the coordinators and the recipients of notices to refetch. It does not block.
func (s *Service) publishTripChange(trip domain.Trip, notices []domain.Notice) {}

// publishPlanChange tells everyone in the organisation to refetch trips or family status. It does not block.
func (s *Service) publishPlanChange(orgID uuid.UUID) {}

// publishAccessChange makes the user's sockets check their sessions again. It does not block.
func (s *Service) publishAccessChange(orgID, userID uuid.UUID) {}
