export const DRIVER_CLAIM = {
    accidentAgeDays: 64,
    place: 'N1 northbound at New Road, Midrand',
    injuries: 'Whiplash and a broken left wrist. Two nights in hospital, then six weeks off work.',
    reviewEntries: [
        { status: 'inReview' },
        {
            note: "We have the police report and have asked the hospital for your records. There's nothing you need to do.",
        },
    ],
};
/** By the name of a fictitious claimant. */
export const OTHER_CLAIMS = {
    'Sipho Khumalo': {
        accidentAgeDays: 1075,
        place: 'R573 Moloto Road, KwaMhlanga',
        injuries: 'Broken hip as a passenger in a taxi. I still walk with a crutch.',
        reviewEntries: [],
    },
    'Annelie du Plessis-Oosthuizen': {
        accidentAgeDays: 41,
        place: 'Corner of Nelson Mandela Drive and Parfitt Avenue, Bloemfontein',
        injuries: 'Concussion and three cracked ribs.',
        reviewEntries: [],
    },
    'Fatima Essop': {
        accidentAgeDays: 420,
        place: 'N2 near the airport, Cape Town',
        injuries: 'Dislocated shoulder and cuts to the face.',
        reviewEntries: [{ status: 'inReview' }],
    },
    'Kagiso Molefe': {
        accidentAgeDays: 230,
        place: 'N4 at Marikana, Rustenburg',
        injuries: 'Broken right leg, with two operations.',
        reviewEntries: [{ status: 'inReview' }, { status: 'lodged' }],
    },
    'Zanele Mthembu': {
        accidentAgeDays: 810,
        place: 'M4 Ruth First Highway, Umhlanga',
        injuries: 'Lower back injury and a year of physiotherapy.',
        reviewEntries: [
            { status: 'inReview' },
            { status: 'lodged' },
            { status: 'settled', note: 'The Fund has agreed to pay your medical costs and lost income.' },
        ],
    },
    'Johan Botha': {
        accidentAgeDays: 150,
        place: 'R40 outside Hazyview',
        injuries: 'No injuries. The bakkie was written off.',
        reviewEntries: [
            { status: 'rejected', note: 'The Fund pays for injuries only, not for damage to a vehicle.' },
        ],
    },
};
