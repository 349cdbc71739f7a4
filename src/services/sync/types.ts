import type { SyncRepository } from '@/repositories/syncRepository';
import type { Clock } from '@/repositories/types';
import type { ApiClient } from '@/services/api/apiClient';
import type { AuthService } from '@/services/auth/authService';
import type { SyncStatusStore } from '@/stores/syncStatusStore';

export interface SyncDependencies {
  api: ApiClient;
  auth: AuthService;
  clock: Clock;
  syncRepository: SyncRepository;
  syncStatusStore: SyncStatusStore;
}
