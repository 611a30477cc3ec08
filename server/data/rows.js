/** The row that an insert, update or deletion touched, if it touched one. */
export async function returningOne(query, columns = '*') {
  const [row] = await query.returning(columns);
  return row;
}
