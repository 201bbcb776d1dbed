// The queue and the cache share no prefix, so clearing the cache cannot touch unsent work.

export const SIGNED_IN_USER_KEY = "signedInUser";

export const getQueuePrefix = (userId) => `queue/${userId}/`;
export const getPreferencesKey = (userId) => `preferences/${userId}`;
export const getCachePrefix = (userId) => `cache/${userId}/`;
export const getAccountCacheKey = (userId) => `${getCachePrefix(userId)}account`;
export const getAssignmentCachePrefix = (userId) => `${getCachePrefix(userId)}assignments/`;
export const getCaptureTargetKey = (userId) => `${getCachePrefix(userId)}captureTarget`;
export const getRecordCachePrefix = (userId, orgId) => `${getCachePrefix(userId)}${orgId}/`;
