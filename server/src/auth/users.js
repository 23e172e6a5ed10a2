/** Returns the id of the user with `email`, inserting the user on first sign-in. */
export const upsertUser = async (database, email) => {
  // DO NOTHING would return no row for an existing user.
  const { rows } = await database.query(
    `INSERT INTO users (email) VALUES ($1)
     ON CONFLICT (email) DO UPDATE SET email = excluded.email RETURNING id`,
    [email],
  );
  return rows[0].id;
};

/** Deletes the user and, by cascade, the user's sessions and purchases. */
export const deleteUser = (database, userId) =>
  database.query('DELETE FROM users WHERE id = $1', [userId]);
