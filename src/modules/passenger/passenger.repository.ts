import type { ApiClient } from '../../core/api-client';
import type { Passenger, PassengerList } from '../../core/api.generated';

export async function listPassengers(api: ApiClient): Promise<Passenger[]> {
  return (await api.get<PassengerList>('/passengers')).data.items;
}
