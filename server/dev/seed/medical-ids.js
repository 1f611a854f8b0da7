// Fictitious people and medical scheme.
export function seedMedicalIds({ medicalIds }, { driver, member }) {
    medicalIds.saveOwnMedicalId(driver.id, {
        hasConsented: true,
        idNumber: '8803150123080',
        bloodType: 'O+',
        allergies: ['Penicillin', 'Latex'],
        conditions: ['Asthma'],
        medications: ['Salbutamol inhaler'],
        medicalAidName: 'Karoo Health',
        medicalAidNumber: '204 881 937',
        notes: 'My inhaler is in the cubbyhole.',
        contacts: [
            { name: 'Sipho Mokoena', phone: '+27825550102', relation: 'Husband' },
            { name: 'Grace Khumalo', phone: '+27115550106', relation: 'Mother' },
        ],
    });
    medicalIds.saveOwnMedicalId(member.id, {
        hasConsented: true,
        idNumber: '0409220481082',
        bloodType: 'A-',
        conditions: ['Type 1 diabetes'],
        medications: ['Insulin glargine', 'Insulin aspart'],
        medicalAidName: 'Karoo Health',
        medicalAidNumber: '204 881 938',
        contacts: [{ name: driver.fullName, phone: driver.phone, relation: 'Sister-in-law' }],
    });
}
