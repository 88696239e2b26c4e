export const SUGGESTED_TAGS = ['Travel', 'Unwell', 'Late night', 'Hard training', 'Alcohol'];

export const MAXIMUM_TAG_LENGTH = 30;
