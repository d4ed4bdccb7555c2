package domain

import "github.com/google/uuid"

// Printout is what every printed page needs apart from its subject.
type Printout struct {
	Organisation Organisation
	// PhotoByPassengerID holds JPEG files, for the passengers who have a photo.
	PhotoByPassengerID map[uuid.UUID][]byte
}
