EMPLOYEE_EMAIL = "employee@example.com"
HOUSEKEEPER_EMAIL = "housekeeper@example.com"
ADMIN_EMAIL = "admin@example.com"
VISITOR_EMAIL = "visitor@example.com"

TEST_LOGINS = {
    "Employee": EMPLOYEE_EMAIL,
    "Housekeeper": HOUSEKEEPER_EMAIL,
    "Admin": ADMIN_EMAIL,
    "No membership": VISITOR_EMAIL,
}
