export function createHealthRepository(database) {
  return {
    async ping() {
      await database.raw('SELECT 1');
    },
  };
}
