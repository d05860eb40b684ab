import { open } from 'react-native-nitro-sqlite';
import type { SqliteDriver, SqlRow } from '../../shared/platform/platformServices';

const DATABASE_NAME = 'emberlog.sqlite';

export const sqliteDriver: SqliteDriver = {
  async openConnection() {
    const connection = open({ name: DATABASE_NAME });
    return {
      async executeQuery(sql, parameters) {
        const { rows } = await connection.executeAsync<SqlRow>(sql, parameters);
        return rows._array;
      },
      close: () => connection.close(),
    };
  },
};
