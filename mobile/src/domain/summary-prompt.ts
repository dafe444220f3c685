export interface SummaryPrompt {
  instructions: string;
  /** One line for each section: its placeholder, its kind and the phrases that may precede it. */
  outline: string;
}
