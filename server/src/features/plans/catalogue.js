export const PLAN_CATALOGUE = {
    individual: {
        id: 'individual',
        monthlyPriceCents: 4900,
        benefits: ['emergencyAssistance', 'medicalId', 'claims'],
    },
    family: {
        id: 'family',
        monthlyPriceCents: 12_900,
        benefits: ['emergencyAssistance', 'medicalId', 'claims', 'familyCover'],
    },
};
