// The cache shares no prefix with the queue or the drafts, so clearing it cannot touch unsent work.

export const SIGNED_IN_USER_KEY = "signedInUser";

export const getQueuePrefix = (userId) => `queue/${userId}/`;
export const getDraftPrefix = (userId) => `drafts/${userId}/`;
export const getPreferencesKey = (userId) => `preferences/${userId}`;
export const getCachePrefix = (userId) => `cache/${userId}/`;
export const getAccountCacheKey = (userId) => `${getCachePrefix(userId)}account`;
export const getAssignmentCachePrefix = (userId) => `${getCachePrefix(userId)}assignments/`;
export const getCaptureTargetKey = (userId) => `${getCachePrefix(userId)}captureTarget`;
export const getRecordCachePrefix = (userId, orgId) => `${getCachePrefix(userId)}${orgId}/`;
