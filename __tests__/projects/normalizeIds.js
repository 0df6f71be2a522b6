/** Replaces each id with its position, so that projects compare across an import. */
export const normalizeIds = projectData => {
  const {project, devices, commissioning} = projectData;
  const indexesById = new Map(
    [project, ...devices, ...commissioning].map(({id}, index) => [id, index]),
  );
  const isIdField = key => key === 'id' || key.endsWith('Id');
  return JSON.parse(JSON.stringify(projectData), (key, value) =>
    isIdField(key) && value !== null ? indexesById.get(value) : value,
  );
};
