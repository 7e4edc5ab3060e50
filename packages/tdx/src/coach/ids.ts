import { maybe, text } from '../static/fields.ts';

/** What the Highway Bureau puts before an ID to make a UID. */
export const UID_PREFIX = 'THB';

export const uid = text.transform((id) => UID_PREFIX + id);

/** As the bundle knows a coach operator. */
export const operatorId = maybe(text.transform((id) => `InterCity-${id}`));
