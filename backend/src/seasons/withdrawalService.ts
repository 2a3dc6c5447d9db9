import type {Queryable} from '../database/database';
import type {MembershipEnd} from '../groups/membershipEnd';

// PLACEHOLDER
export async function withdrawFormerMember(
  _transaction: Queryable,
  _membershipEnd: MembershipEnd,
): Promise<void> {}
