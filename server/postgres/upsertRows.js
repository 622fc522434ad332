/**
 * Inserts rows, or replaces those with the same primary key, in one statement. The rows travel as
 * one JSON parameter: `bulkCreate` builds an instance of each and escapes each value, which made
 * a large push markedly slower.
 */
export function upsertRows(Model, rows, transaction) {
  const attributes = Object.values(Model.getAttributes());
  const list = (toSql, chosen = attributes) => chosen.map(toSql).join(', ');
  const column = ({ field }) => `"${field}"`;
  const keys = attributes.filter(({ primaryKey }) => primaryKey);

  const sql = `
    INSERT INTO "${Model.getTableName()}" (${list(column)})
    SELECT * FROM json_to_recordset($1) AS (${list(({ fieldName, type }) => `"${fieldName}" ${type}`)})
    ON CONFLICT (${list(column, keys)})
    DO UPDATE SET ${list((attribute) => `${column(attribute)} = excluded.${column(attribute)}`)}`;
  return Model.sequelize.query(sql, { bind: [JSON.stringify(rows)], transaction });
}
