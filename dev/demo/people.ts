export const TEST_PASSWORD = 'quotino-demo';

export const DEMO_PEOPLE = [
  { userId: 'demo-giulia', name: 'Giulia', email: 'giulia@example.com', pro: true },
  { userId: 'demo-marco', name: 'Marco', email: 'marco@example.com', pro: true },
  { userId: 'demo-lea', name: 'Léa', email: 'lea@example.com', pro: false },
  { userId: 'demo-sam', name: 'Sam', email: 'sam@example.com', pro: false },
] as const;
