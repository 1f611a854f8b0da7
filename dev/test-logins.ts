/** The dev server's seed accounts, by the label of their control in the simulator. */
export const TEST_LOGINS = {
  Driver: '+27825550101',
  'Family member': '+27825550103',
  'Driver with no plan': '+27825550105',
  Agent: '+27825550201',
  'Second agent': '+27825550202',
  'Claims handler': '+27825550301',
};
