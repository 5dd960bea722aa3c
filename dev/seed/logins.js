const PASSWORD = 'vouchline-demo-1';

/** The manager of the demo cluster. */
export const DEMO_LOGIN = {
  managerId: 'demo-manager',
  displayName: 'Amaka Obi',
  email: 'amaka@vouchline.example',
  phone: '+2348030000101',
  password: PASSWORD,
};

/** A manager who has not funded a bond. */
export const NEW_LOGIN = {
  managerId: 'new-manager',
  displayName: 'Kelechi Eze',
  email: 'new@vouchline.example',
  phone: '+2348030000102',
  password: PASSWORD,
};
