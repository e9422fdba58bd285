export const MEMBER_TYPE_LABELS = {
  student: 'Student',
  faculty: 'Faculty',
  staff: 'Staff',
} as const;
