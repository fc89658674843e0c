export interface FileChoiceRow {
  shopId: string;
  /** How its text files are encoded, or what the words of its statements mean. */
  topic: 'text' | 'statementWords';
  name: string;
  value: string;
}

export interface FilesTables {
  fileChoices: FileChoiceRow;
}
