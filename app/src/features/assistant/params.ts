export type AssistantParams = {
  Answer: { id: string };
};
