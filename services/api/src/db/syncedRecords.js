/**
 * How each operation type is stored. `keyField` identifies a record within one user's data, and
 * `columns` maps payload fields to columns.
 */
export const RECORD_TYPES = {
  periodDay: {
    listName: 'periodDays',
    tableName: 'period_days',
    keyField: 'date',
    columns: { date: 'date', isLogged: 'is_logged', flow: 'flow' },
  },
  dailyState: {
    listName: 'dailyStates',
    tableName: 'daily_states',
    keyField: 'date',
    columns: { date: 'date', energy: 'energy' },
  },
  cycleSettings: {
    listName: 'cycleSettings',
    tableName: 'cycle_settings',
    keyField: null,
    columns: {
      avgCycleLength: 'avg_cycle_length',
      avgPeriodLength: 'avg_period_length',
      isPaused: 'is_paused',
    },
  },
  practiceSession: {
    listName: 'practiceSessions',
    tableName: 'practice_sessions',
    keyField: 'id',
    columns: {
      id: 'id',
      practiceId: 'practice_id',
      startedAt: 'started_at',
      localDate: 'local_date',
      completed: 'completed',
    },
  },
  favourite: {
    listName: 'favourites',
    tableName: 'favourites',
    keyField: 'practiceId',
    columns: { practiceId: 'practice_id', isFavourite: 'is_favourite' },
  },
};

const TIMESTAMP_COLUMNS = ['started_at', 'modified_at'];

function buildFieldSql([field, column]) {
  const valueSql = TIMESTAMP_COLUMNS.includes(column)
    ? `to_char(${column} AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`
    : column;
  return `${valueSql} AS "${field}"`;
}

function buildChangeListSql({ listName, tableName, columns }) {
  const fieldsSql = Object.entries({ ...columns, modifiedAt: 'modified_at' }).map(buildFieldSql);
  return `(
    SELECT coalesce(json_agg(records), '[]') FROM (
      SELECT ${fieldsSql.join(', ')} FROM ${tableName}
      WHERE user_id = :userId AND version > :afterVersion AND version <= :throughVersion
      ORDER BY version
    ) AS records
  ) AS "${listName}"`;
}

const LIST_CHANGES_SQL = `SELECT ${Object.values(RECORD_TYPES).map(buildChangeListSql).join(', ')}`;

/** Resolves with every list of records whose version is in the range, in one round trip. */
export async function listChanges(database, { userId, afterVersion, throughVersion }) {
  const { rows } = await database
    .raw(LIST_CHANGES_SQL, { userId, afterVersion, throughVersion })
    .options({ name: 'list_changes' });
  return rows[0];
}

/** Resolves with the stored records of `type` that have the same keys as `records`. */
export function findStoredRecords(database, { userId, type, records }) {
  const { tableName, keyField, columns } = RECORD_TYPES[type];
  const query = database(tableName)
    .where({ user_id: userId })
    .select({ ...columns, modifiedAt: 'modified_at', operationId: 'operation_id' });
  if (keyField) {
    query.whereRaw('?? = ANY (?)', [columns[keyField], records.map(record => record[keyField])]);
  }
  return query;
}

/** Writes `records`, whose keys are distinct, with consecutive versions above `afterVersion`. */
export async function upsertRecords(database, { userId, type, records, afterVersion }) {
  const { tableName, keyField, columns } = RECORD_TYPES[type];
  const rows = records.map((record, index) => ({
    ...Object.fromEntries(Object.entries(columns).map(([field, name]) => [name, record[field]])),
    user_id: userId,
    modified_at: record.modifiedAt,
    operation_id: record.operationId,
    version: afterVersion + index + 1,
  }));
  const keyColumns = keyField ? ['user_id', columns[keyField]] : ['user_id'];
  const columnNames = Object.keys(rows[0]);
  // One JSON parameter is much cheaper to build and plan than thousands of bound values.
  await database.raw(
    `INSERT INTO ${tableName} (${columnNames})
     SELECT ${columnNames} FROM json_populate_recordset(NULL::${tableName}, ?)
     ON CONFLICT (${keyColumns})
     DO UPDATE SET ${columnNames.map(name => `${name} = excluded.${name}`)}`,
    [JSON.stringify(rows)]
  );
}
