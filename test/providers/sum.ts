export function sum<Row>(rows: Row[], centsOf: (row: Row) => number) {
  return rows.reduce((total, row) => total + centsOf(row), 0);
}
