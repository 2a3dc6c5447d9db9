import {z} from 'zod';
import {createTextSchema} from '../common/schemas';

export const createGroupSchema = z.object({
  name: createTextSchema(2, 60),
  city: createTextSchema(1, 60),
  /** An IANA name. Only the server has the time zone database, so it checks that the name exists. */
  timeZone: createTextSchema(1, 64),
});

export type CreateGroupRequest = z.infer<typeof createGroupSchema>;
