export const PLUS_FEATURES = [
  {
    capability: 'premiumPractices',
    icon: 'leaf-outline',
    title: 'Extended practices',
    description: 'Longer sessions for every phase',
  },
  {
    capability: 'prompts',
    icon: 'sparkles-outline',
    title: 'Reflective journal',
    // Beside "Locked", the title would suggest that the journal itself is locked.
    statusTitle: 'Reflective prompts',
    description: 'Prompts that follow your cycle',
  },
  {
    capability: 'pdfExport',
    icon: 'document-text-outline',
    title: 'PDF export',
    description: 'Your cycles and notes, to keep',
  },
];
