// A browser gives a closed page no time to run.
export {};
