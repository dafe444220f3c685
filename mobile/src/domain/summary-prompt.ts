export interface SummaryPrompt {
  instructions: string;
  /** Sentences with placeholders for all text that the rider typed. */
  facts: string;
}
