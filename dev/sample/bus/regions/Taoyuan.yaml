operators:
  4:
    name: 統聯客運 | United Highway Bus Co., Ltd.

routes:
  - id: 706
    name: 706
    operators: [4]
    trips: { daily: 06:00-22:00/30 }
    patterns:
      - id: 706
        direction: 0
        stops: |
          桃園火車站 桃花園飯店 新光大樓 台電大樓 振聲中學 土地改革館 中山正光路口 中山中平路口
          24.99,121.2886 國泰駕訓班 國際路二段 國際路 25.042,121.221 25.061,121.213
          桃園機場第二航廈 25.0829,121.2401 桃園機場第一航廈
      - id: 706
        direction: 1
        stops: |
          桃園機場第一航廈~2 桃園機場第二航廈 25.061,121.213 25.042,121.221 國際路 國際路二段
          國泰駕訓班 中山國小 中山中平路口 中山正光路口 土地改革館 振聲中學 台電大樓 新光大樓
          桃花園飯店 桃園火車站

places: |
  24.98988,121.31552 桃園火車站 Taoyuan Train Station
  24.98990,121.31109 桃花園飯店 Tao Garden Hotel
  24.98909,121.30859 新光大樓 Xinguang Building
  24.98944,121.30503 台電大樓 Taipower Building
  24.99125,121.30187 振聲中學 St. Francis Xavier High School
  24.99151,121.29830 土地改革館 Land Reform Museum
  24.99110,121.29441 中山正光路口 Zhongshan Zhenguang Road Intersection
  24.99102,121.29145 中山中平路口 Zhongshan and Zhongping Road Intersection
  24.99242,121.28836 國泰駕訓班 Guotai Driving School
  24.99460,121.28800 國際路二段 Sec.2 GuoJi Road
  24.99987,121.28774 國際路 Guoji Road
  25.07796,121.23266 桃園機場第二航廈 Taoyuan International Airport Terminal 2
  25.08251,121.23782 桃園機場第一航廈 Taoyuan International Airport Terminal 1
  25.08086,121.23668 桃園機場第一航廈~2 Taoyuan International Airport Terminal 1
  24.99004,121.28918 中山國小 Zhongshan Elementary School
