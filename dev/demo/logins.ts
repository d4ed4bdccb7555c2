export const demoLogins = {
  coordinator: 'coordinator@example.com',
  driver: 'driver@example.com',
  secondDriver: 'driver2@example.com',
  family: 'family@example.com',
};
