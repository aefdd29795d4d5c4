export const adminUserView = ({ _id, displayName, role, suspended, createdAt }) => ({
  id: _id,
  displayName,
  role,
  suspended,
  createdAt,
});

/** `names` maps a profile's id to its display name. A deleted account has none. */
export const adminActionView = ({ _id, action, adminId, userId, details, at }, names) => ({
  id: _id,
  action,
  adminId: adminId ?? null,
  adminName: names.get(adminId) ?? null,
  userId: userId ?? null,
  userName: names.get(userId) ?? null,
  details: details ?? {},
  at,
});
