import type { StaffAction } from '@galet/contract/api';

export interface StaffTables {
  staff: { id: string; name: string; createdAt: Date; removedAt: Date | null };
  staffLog: {
    id: string;
    staffId: string;
    action: StaffAction;
    subjectId: string | null;
    at: Date;
  };
}
