/** The name of the branch or person with this id. A counter phone does not hold every person. */
export const nameIn = (records: readonly {id: string; fields: {name: string}}[], id: string | null | undefined) =>
  records.find(record => record.id === id)?.fields.name;
