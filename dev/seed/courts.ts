import type {Context} from '../../backend/src/context';
import type {SeedGroup} from './groups';

// PLACEHOLDER
export async function seedCourts(_context: Context, _club: SeedGroup): Promise<void> {}
