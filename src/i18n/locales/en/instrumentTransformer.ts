export const instrumentTransformer = {};
