// Fictitious companies.
const PROVIDERS = [
    { name: 'Highveld Medical Rescue', phone: '+27115550140' },
    { name: 'Peninsula Paramedics', phone: '+27215550141' },
    { name: 'Umgeni Ambulance', phone: '+27315550142' },
];
export function seedProviders({ providers }) {
    PROVIDERS.forEach(providers.createProvider);
}
