import type { ApiClient } from '../../core/api-client';
import type {
  Organisation,
  OrganisationUpdate,
  User,
  UserCreation,
  UserList,
  UserUpdate,
} from '../../core/api.generated';

export async function listUsers(api: ApiClient): Promise<User[]> {
  return (await api.get<UserList>('/users')).data.items;
}

export async function createUser(
  api: ApiClient,
  creation: UserCreation,
): Promise<User> {
  return (await api.post<User>('/users', creation)).data;
}

export async function updateUser(
  api: ApiClient,
  userId: string,
  update: UserUpdate,
): Promise<User> {
  return (await api.patch<User>(`/users/${userId}`, update)).data;
}

export async function getOrganisation(
  api: ApiClient,
  orgId: string,
): Promise<Organisation> {
  return (await api.get<Organisation>(`/organisations/${orgId}`)).data;
}

export async function updateOrganisation(
  api: ApiClient,
  orgId: string,
  update: OrganisationUpdate,
): Promise<Organisation> {
  return (await api.patch<Organisation>(`/organisations/${orgId}`, update))
    .data;
}
