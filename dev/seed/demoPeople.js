const RELIABLE = { tasksPerDay: 0.55, failureRate: 0.02, ratings: [5, 5, 5, 4] };
const AVERAGE = { tasksPerDay: 0.4, failureRate: 0.07, ratings: [5, 4, 4, 4, 3] };
const UNRELIABLE = { tasksPerDay: 0.45, failureRate: 0.4, ratings: [4, 3, 3, 2] };
const NEW = { tasksPerDay: 0 };

export const SUSPENDED_MEMBER_NAME = 'Segun Afolabi';
export const UNRELIABLE_MEMBER_NAME = 'Musa Danjuma';

export const DEMO_MEMBERS = [
  { legalName: 'Chinedu Okafor', role: 'rider', joinedDaysAgo: 60, ...RELIABLE },
  { legalName: 'Ọláolú Adéyẹmí', role: 'rider', joinedDaysAgo: 60, ...RELIABLE },
  { legalName: 'Halima Yusuf', role: 'agent', joinedDaysAgo: 59, ...RELIABLE },
  { legalName: 'Emeka Nwosu', role: 'rider', joinedDaysAgo: 57, ...AVERAGE },
  { legalName: 'Funke Balogun', role: 'agent', joinedDaysAgo: 55, ...RELIABLE },
  { legalName: SUSPENDED_MEMBER_NAME, role: 'rider', joinedDaysAgo: 52, ...UNRELIABLE },
  { legalName: 'Ibrahim Sani', role: 'rider', joinedDaysAgo: 49, ...AVERAGE },
  { legalName: 'Ngozi Umeh', role: 'agent', joinedDaysAgo: 45, ...AVERAGE },
  { legalName: UNRELIABLE_MEMBER_NAME, role: 'rider', joinedDaysAgo: 41, ...UNRELIABLE },
  { legalName: 'Blessing Etim', role: 'agent', joinedDaysAgo: 36, ...RELIABLE },
  { legalName: 'Tobi Ogunleye', role: 'rider', joinedDaysAgo: 30, ...AVERAGE },
  { legalName: 'Yakubu Garba', role: 'rider', joinedDaysAgo: 24, ...RELIABLE },
  { legalName: 'Efe Oghenekaro', role: 'agent', joinedDaysAgo: 1, ...NEW },
];

export const PENDING_APPLICANTS = [
  {
    legalName: 'Kunle Ajayi',
    role: 'rider',
    kycResult: 'verified',
    hoursAgo: 13 * 24 + 4,
    dob: '1989-11-02',
    idType: 'driver_licence',
  },
  {
    legalName: 'Dayo Fashola',
    role: 'rider',
    kycResult: 'failed',
    hoursAgo: 50,
    dob: '1998-01-27',
    idType: 'national_id',
  },
  {
    legalName: 'Zainab Bello',
    role: 'agent',
    kycResult: 'verified',
    hoursAgo: 5,
    dob: '1996-08-19',
    idType: 'passport',
  },
  {
    legalName: 'Uche Anyanwu',
    role: 'rider',
    kycResult: 'pending',
    hoursAgo: 1,
    dob: '2000-04-05',
    idType: 'national_id',
  },
];
