import type { Role } from '../../core/api.generated';

export const ROLES: Role[] = ['driver', 'family', 'coordinator'];
