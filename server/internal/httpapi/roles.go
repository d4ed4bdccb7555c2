package httpapi

import "daylift/server/internal/domain"

var (
	anyRole         = []domain.Role{domain.RoleCoordinator, domain.RoleDriver, domain.RoleFamily}
	staff           = []domain.Role{domain.RoleCoordinator, domain.RoleDriver}
	coordinatorOnly = []domain.Role{domain.RoleCoordinator}
	driverOnly      = []domain.Role{domain.RoleDriver}
	familyOnly      = []domain.Role{domain.RoleFamily}
)

// rolesByOperation lists who may call each operation that needs a session. An unlisted operation
// is denied to everyone. The service checks that a driver is assigned and a family member linked.
var rolesByOperation = map[string][]domain.Role{
	"POST /auth/logout":                               anyRole,
	"GET /users/me":                                   anyRole,
	"PATCH /users/me":                                 anyRole,
	"DELETE /users/me":                                anyRole,
	"GET /users":                                      coordinatorOnly,
	"POST /users":                                     coordinatorOnly,
	"PATCH /users/{id}":                               coordinatorOnly,
	"GET /organisations/{id}":                         coordinatorOnly,
	"PATCH /organisations/{id}":                       coordinatorOnly,
	"GET /passengers":                                 coordinatorOnly,
	"POST /passengers":                                coordinatorOnly,
	"POST /passengers/import":                         coordinatorOnly,
	"GET /passengers/import-template":                 coordinatorOnly,
	"POST /passengers/cards":                          coordinatorOnly,
	"GET /passengers/{id}":                            coordinatorOnly,
	"PATCH /passengers/{id}":                          coordinatorOnly,
	"DELETE /passengers/{id}":                         coordinatorOnly,
	"GET /passengers/{id}/photo":                      anyRole,
	"PUT /passengers/{id}/photo":                      coordinatorOnly,
	"POST /passengers/{id}/qr-token":                  coordinatorOnly,
	"PUT /passengers/{id}/nfc-uid":                    coordinatorOnly,
	"DELETE /passengers/{id}/nfc-uid":                 coordinatorOnly,
	"PUT /passengers/{id}/face":                       coordinatorOnly,
	"DELETE /passengers/{id}/face":                    coordinatorOnly,
	"POST /passengers/{id}/invitations":               coordinatorOnly,
	"POST /passengers/{id}/absences":                  coordinatorOnly,
	"DELETE /passengers/{id}/absences/{absenceId}":    coordinatorOnly,
	"POST /faces/match":                               driverOnly,
	"GET /addresses":                                  coordinatorOnly,
	"POST /addresses/import":                          coordinatorOnly,
	"GET /routes":                                     coordinatorOnly,
	"POST /routes":                                    coordinatorOnly,
	"GET /routes/{id}":                                coordinatorOnly,
	"PUT /routes/{id}":                                coordinatorOnly,
	"DELETE /routes/{id}":                             coordinatorOnly,
	"GET /routes/{id}/stops":                          coordinatorOnly,
	"GET /trips":                                      staff,
	"POST /trips":                                     coordinatorOnly,
	"GET /trip-conflicts":                             coordinatorOnly,
	"GET /trips/{id}":                                 staff,
	"PATCH /trips/{id}":                               coordinatorOnly,
	"POST /trips/{id}/cancel":                         coordinatorOnly,
	"POST /trips/{id}/start":                          driverOnly,
	"POST /trips/{id}/end":                            driverOnly,
	"GET /trips/{id}/statuses":                        staff,
	"POST /trips/{id}/events":                         driverOnly,
	"GET /trips/{id}/events":                          coordinatorOnly,
	"POST /trips/{id}/position":                       driverOnly,
	"GET /trips/{id}/notes":                           coordinatorOnly,
	"POST /trips/{id}/notes":                          coordinatorOnly,
	"PUT /trips/{id}/passengers/{passengerId}":        coordinatorOnly,
	"DELETE /trips/{id}/passengers/{passengerId}":     coordinatorOnly,
	"POST /trips/{id}/passengers/{passengerId}/close": coordinatorOnly,
	"GET /trips/{id}/manifest":                        coordinatorOnly,
	"GET /trips/{id}/export":                          coordinatorOnly,
	"GET /exports/rides":                              coordinatorOnly,
	"GET /board":                                      coordinatorOnly,
	"POST /trips/{id}/alert-acknowledgements":         coordinatorOnly,
	"GET /family/status":                              familyOnly,
	"GET /notices":                                    familyOnly,
	"POST /notices/read":                              familyOnly,
}
